import type {PageDrawing} from '../../../../contract/rules/paper/layout/pieces';
import {drawPages, PRINT_DOTS_PER_POINT} from './drawPages';

const JPEG_QUALITY = 0.85;
/** The catalogue and the list of pages come first. Each page is then three objects. */
const numberOfPage = (index: number) => 3 + 3 * index;

// Every string here holds one byte in each character.
const toStream = (entries: string, data: string) =>
  `<<${entries}/Length ${data.length}>>\nstream\n${data}\nendstream`;

const toPageObjects = (canvas: HTMLCanvasElement, index: number) => {
  const [width, height] = [canvas.width, canvas.height].map(dots =>
    (dots / PRINT_DOTS_PER_POINT).toFixed(2),
  );
  const number = numberOfPage(index);
  const resources = `/Resources<</XObject<</Scan ${number + 2} 0 R>>>>`;
  const size = `/Width ${canvas.width}/Height ${canvas.height}`;
  return [
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${width} ${height}]/Contents ${number + 1} 0 R${resources}>>`,
    toStream('', `${width} 0 0 ${height} 0 0 cm /Scan Do`),
    toStream(
      `/Subtype/Image${size}/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode`,
      atob(canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace(/^.*,/, '')),
    ),
  ];
};

/** A PDF with one picture for each page, since the device has no fonts that it could embed. */
export const drawPdf = async (drawing: PageDrawing) => {
  const canvases = await drawPages(drawing);
  const kids = canvases.map((_canvas, index) => `${numberOfPage(index)} 0 R`);
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Kids[${kids.join(' ')}]/Count ${kids.length}>>`,
    ...canvases.flatMap(toPageObjects),
  ];
  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>`;
  file += `${table}${trailer}\nstartxref\n${file.length}\n%%EOF\n`;
  return Uint8Array.from(file, character => character.charCodeAt(0));
};
