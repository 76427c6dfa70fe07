import type {PdfUse} from '../../../schemas/paper';
import {groupPhone} from '../../groupPhone';
import type {PageContent, Signer, Stationery} from '../pageContent';
import {describeDate} from '../pageWords';
import {fitsOnePage} from './fitsOnePage';
import {layOutBlock, layOutFact} from './layOutBlock';
import {
  cell,
  flow,
  type Layout,
  type Part,
  part,
  QUIET,
  row,
  rule,
  SIZES,
  stack,
  text,
} from './pieces';

const POINTS_PER_MM = 72 / 25.4;

/**
 * In millimetres. A slip's width is what an 80 mm roll can print. The type takes the first of
 * `zooms` at which it all fits one page.
 */
export const SHEETS = {
  a4: {width: 210, height: 297, margin: 15, scale: 1.25, zooms: [1, 0.9]},
  a5: {width: 148, height: 210, margin: 9, scale: 1, zooms: [1.2, 1.1, 1, 0.95, 0.9]},
  slip: {width: 72, height: null, margin: 3, scale: 1, zooms: [1]},
};
const FOOTER_HEIGHT = 14;
const LOGO = {width: 44, height: 36};
const SIGNATURE = {width: 120, height: 28};
/** The footer has one line. The name is whole at the top of the first page. */
const MAX_FOOTER_NAME_LENGTH = 32;

const listCredentials = ({qualification, registrationNumber}: Signer['prescriber']) => [
  qualification,
  registrationNumber && `Reg. no. ${registrationNumber}`,
];

/** It is the same size on every page, whatever the zoom. */
const layOutHeader = ({clinic, prescriber}: Signer, zoom: number, isSlip?: boolean) => {
  const quiet = {...QUIET, size: QUIET.size / zoom};
  const [left, right] = isSlip ? (['center', 'center'] as const) : (['left', 'right'] as const);
  const logos = clinic.logoId
    ? [{type: 'picture', id: clinic.logoId, height: LOGO.height / zoom} as const]
    : [];
  const place = stack([
    text(clinic.name, {size: SIZES.title / zoom, isBold: true, ink: 'accent', align: left}),
    text(clinic.address, {...quiet, align: left}),
    text(groupPhone(clinic.phone ?? ''), {...quiet, align: left}),
  ]);
  const doctor = stack([
    text(prescriber.name, {size: 10 / zoom, isBold: true, align: right}),
    ...listCredentials(prescriber).map(line => text(line, {...quiet, align: right})),
  ]);
  const cells = [
    ...logos.map(logo => cell(logo, LOGO.width / zoom)),
    cell(place),
    cell(doctor, 125 / zoom),
  ];
  const header = isSlip ? stack([...logos, place, doctor], 2) : row(cells, 8, 'middle');
  return part(stack([header, rule('accent', 1)], 4), 0);
};

const layOutPatient = ({patient, date}: PageContent) => {
  const who = flow([
    text(patient.name, {size: 10, isBold: true}),
    ...[...patient.details, patient.code].map(detail => text(detail)),
  ]);
  const when = text(describeDate(date), {size: SIZES.large, isBold: true, align: 'right'});
  return part(row([cell(who), cell(when, 60)]), 4);
};

const layOutEnding = (
  {closing = [], isSigned}: PageContent,
  signer: Signer,
  hasHeader: boolean,
) => {
  const {prescriber} = signer;
  const facts = closing.filter(({value}) => value).map(layOutFact);
  const signature = stack([
    {type: 'picture', id: prescriber.signatureId ?? null, height: SIGNATURE.height},
    rule('secondary'),
    text('Signature', {...QUIET, size: SIZES.tiny, align: 'center'}),
    text(prescriber.name, {align: 'center'}),
    // A printed letterhead may be the clinic's, and not name the doctor.
    ...(hasHeader ? [] : listCredentials(prescriber)).map(line =>
      text(line, {...QUIET, align: 'center'}),
    ),
  ]);
  const cells = [cell(stack(facts, 2)), ...(isSigned ? [cell(signature, SIGNATURE.width)] : [])];
  return isSigned || facts.length > 0 ? [part(row(cells, 12, 'bottom'), 4)] : [];
};

/** A signature alone on a page could be put under any text. */
const keepEndTogether = (parts: Part[]) => {
  const lastWords = parts.map(({piece}) => piece.type !== 'rule').lastIndexOf(true);
  return parts.map((each, index) =>
    index < lastWords || each.canSplit ? each : {...each, staysWithNext: true},
  );
};

const layOutFooter = ({patient, date}: PageContent) => {
  const letters = [...patient.name];
  const cut = letters.length > MAX_FOOTER_NAME_LENGTH ? '…' : '';
  const name = letters.slice(0, MAX_FOOTER_NAME_LENGTH).join('') + cut;
  return flow([name, patient.code, describeDate(date)].map(each => text(each, QUIET)));
};

const sheetOf = ({isSlip}: PageContent, {paper}: Stationery) => SHEETS[isSlip ? 'slip' : paper];

const layOutAt = (
  zoom: number,
  content: PageContent,
  stationery: Stationery,
  use: PdfUse,
): Layout => {
  const {isSlip} = content;
  const {width, height, margin, ...sheet} = sheetOf(content, stationery);
  const scale = sheet.scale * zoom;
  const letterhead = use === 'print' && !isSlip ? stationery.letterhead : null;
  const toUnits = (mm: number) => (mm * POINTS_PER_MM) / scale;
  const toMargin = (blankMm = 0) => toUnits(Math.max(blankMm, margin));

  return {
    title: `${content.title} ${content.patient.code}`.trim(),
    scale,
    width: toUnits(width),
    height: height && toUnits(height),
    margins: {
      top: toMargin(letterhead?.topMm),
      right: toMargin(),
      bottom: toMargin(letterhead?.bottomMm) + (isSlip ? 0 : FOOTER_HEIGHT),
      left: toMargin(letterhead?.leftMm),
    },
    parts: [
      ...(letterhead ? [] : [layOutHeader(stationery, zoom, isSlip)]),
      layOutPatient(content),
      ...keepEndTogether(content.blocks.flatMap(layOutBlock)),
      ...layOutEnding(content, stationery, !letterhead),
    ],
    footer: isSlip ? null : layOutFooter(content),
    watermark: content.watermark ?? null,
  };
};

/** Decides how a page looks, so that the server's and the device's drawing need not. */
export const layOutPage = (content: PageContent, stationery: Stationery, use: PdfUse) => {
  const at = (zoom = 1) => layOutAt(zoom, content, stationery, use);
  return at(sheetOf(content, stationery).zooms.find(zoom => fitsOnePage(at(zoom))));
};
