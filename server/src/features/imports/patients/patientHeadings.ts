import {headingRule, recognise} from '../spreadsheet/headings';
import type {RulesFor} from '../spreadsheet/readTable';

const OWN = '(?:patients?|pt)?';
const NUMBER = '(?:no|num|number|nr)';

const USUAL = [
  headingRule('name', `${OWN}(?:full)?name|patient|nameof(?:the)?patient|(?:मरीज़?का|रोगीका)?नाम`),
  headingRule('firstName', `${OWN}(?:first|given)(?:names?)?|forenames?|fname`),
  headingRule('middleName', `${OWN}middle(?:names?|initial)?|mname`),
  headingRule('lastName', `${OWN}(?:last(?:name)?|familyname|surname)|lname|उपनाम`),
  headingRule('sex', `${OWN}(?:sex|gender)|sexgender|mf|लिंग`),
  headingRule('dob', `${OWN}(?:dob|dateofbirth|birthdate|birthday|born(?:on)?)|जन्म(?:तिथि|तारीख़?)`),
  headingRule('dob', 'yob|yearofbirth|birthyear'),
  headingRule('age', `${OWN}age(?:in)?(?:years?|yrs?|months?|days?)?|उम्र|आयु`),
  headingRule('dobOrAge', 'age(?:or)?(?:dob|dateofbirth)|(?:dob|dateofbirth)(?:or)?age'),
  headingRule('ageAndSex', 'age(?:and)?(?:sex|gender)|(?:sex|gender)(?:and)?age'),
  headingRule('phone', `${OWN}(?:mobile|mob|cell)(?:phone)?${NUMBER}?1?|मोबाइल(?:नंबर)?`),
  headingRule(
    'phone',
    `${OWN}(?:primary)?(?:phone|ph|telephone|tel|contact)${NUMBER}?1?|फ़?ोन(?:नंबर)?`,
  ),
  headingRule(
    'phone',
    `(?:home|alternate|alt|secondary)?(?:phone|mobile|whatsapp|landline)${NUMBER}?2?`,
  ),
  headingRule(
    'address',
    `${OWN}(?:home|postal|residential|street|full)?addr(?:ess.*)?|street|locality|area|village|town|city|cityvillage|district|state|(?:pin|zip|post|postal)code|pin|zip|पता|गाँव|शहर`,
  ),
  headingRule(
    'oldNumber',
    `(?:old)?(?:patient|pt|registration|regn?|file|card|case|chart|opd?|mr|mrd|hospital|(?:medical)?record|old)(?:${NUMBER}|id|code)|(?:id|pid|uhid|mrn)${NUMBER}?|code|${OWN}identifier|formercodes|पंजीकरण(?:संख्या|नंबर)`,
  ),
  headingRule('allergies', '.*(?:all?erg|एलर्जी).*'),
  headingRule(
    'conditions',
    `${OWN}(?:known|chronic|(?:pre)?existing|active|current|other|major|longterm)?(?:medical|health)?(?:conditions?|diseases?|illness(?:es)?|ailments?|problems?(?:list)?|comorbid(?:s|ity|ities|conditions?)?|diagnos[ie]s)`,
  ),
  headingRule(
    'conditions',
    '(?:past|medical|pastmedical)(?:history|hx)|pmhx?|dx|kco|knowncase(?:of)?|(?:पुरानी|पुराने)?(?:बीमारी|बीमारिया[ँं]|रोग)|निदान',
  ),
  headingRule('language', '(?:preferred)?language|भाषा'),
  headingRule('lastVisitDate', '(?:dateof)?last(?:visit|visited|seen)(?:date|on)?'),
  headingRule('status', `(?:record|vital|${OWN})status|स्थिति`),
  headingRule(
    'diedOn',
    '(?:is)?(?:dead|died|deceased)(?:date|on|at)?|death(?:date)?|dateofdeath|मृत्यु(?:तिथि|कीतारीख़?)?',
  ),
  headingRule(
    'goneMark',
    '(?:is)?(?:deleted|removed|retired|voided)(?:date|on|at)?|mergedinto(?:id)?',
  ),
];

const EXPORTED = [
  headingRule('id', 'id'),
  headingRule('code', 'code'),
  headingRule('dobIsEstimate', 'dobisestimate'),
  headingRule('allergiesAsked', 'allergiesasked'),
  headingRule('otherPhones', 'otherphones'),
  headingRule('wantsNotices', 'wantsnotices'),
  headingRule('createdAt', 'createdat'),
];

export const patientHeadings: RulesFor = headings =>
  recognise(EXPORTED, headings).includes('allergiesAsked') ? [...EXPORTED, ...USUAL] : USUAL;
