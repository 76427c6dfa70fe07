const CODES = [
  /^(ciel|snomed|sct|rxnorm|rxcui|atc|hsn|ndc|sku|code)\b[\w :#-]{0,20}\d[\w.-]*$/i,
  /^[a-z]{0,5}[:#_-]?\d{4,}a*$/i,
  // ATC
  /^[a-z]\d\d[a-z]{2}\d\d$/i,
  // UUID
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i,
];

/** Other systems put a reference such as "CIEL:81728" where the composition would be. */
export const isCode = (composition: string) => CODES.some(code => code.test(composition.trim()));
