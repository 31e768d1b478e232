// Excel's "CSV (Macintosh)" and "CSV (MS-DOS)" files do not state their code page, so they are decoded as Windows-1252.
// Each pattern allows characters beyond ASCII in the positions where names have them. Its comment gives names that it
// allows, and after "not", misread names that it must exclude.
const ALLOWED_CHARACTER_PATTERNS = [
  // Feijão, nº 5, 70°
  /[áãíóôõúüñß´ªº°®²³±×•½¾”Ø]/,
  // Café, Pêssego, Jäger, Bœuf; not êtalo, àleo, Simäes, Mœsculo
  /(?<=[a-z])[àâçèéêëîòöùû]|(?<=[A-Za-zÀ-ÿ])([àâèéêëîöøû]|ä(?!e)|œ(?=u))(?=[a-zà-ÿ])/,
  // Zé, à moda, éclair; not Pà, RéCULA
  /(?<=\b[A-Z])[éê](?![A-Z])|(?<![A-Z])(à(?=s? )|é(?=[c ]))/,
  // Água, LIMÕES; not HellmannÕs, SIMÍES
  /(?<![a-z])([ÀÁÂÃÄÈÉÊÎÓÔÙÚÛÜŒ]|Í(?!E)|Õ(?=E)|(?<=[A-Z])[ËÑ])/,
  // Açaí, GARÇOM, ALMOÇO; not çgua, CLçUDIO, FEIJÇO, JOÇO, SEBASTIÇO
  /ç(?=[aouAOà-ú])|Ç(?=[AUÀ-Ú]|O(?!S?\b))|(?<=[AEIOUN])(?<!JO|STI)Ç(?=O)/,
  // The units Pç, PÇ and MÇ; not PÇO, MÇE
  /(?<=\b[PM])(ç(?=s?$)|Ç(?![EO]))/,
  // Hellmann’s, Sant’Anna, d’água, ‘casa’; not Lu’s, L’quido
  /(?<!\b[A-Za-z]h?[au])’(?=s\b|[A-ZÀ-Ú])|(?<=\b[DLdl])’(?=[aeoáé])|(?<=‘.{1,40})’/,
  // Molho – casa, “casa”, 5€, 5 µg; not Jalape–o, Jil—, Ant“nio, 1¼ andar, µgua
  /–(?![a-z])|(?<![A-Za-z])(—(?![a-z])|[‘“›€]|(?<!\d)¼|µ(?=[gG]\b))/,
  // Oreo™, Outros…; not Bistr™, Frango … moda, FRANGO · MODA
  /(?<=[aeiouA-Z\d])™(?![a-z])|(?<=\S)…|(?<![A-Z] )·/,
  // A no-break space (_): R$_5, Leite_integral, Arroz_; not Ch_, M_rio, Balne_rio, _gua
  /(?<=[aeo\d$]|[A-Z]{2})\u00a0(?![r ])|(?<=[a-z][lmsz]|[^A-Za-z]|^)\u00a0(?![a-z])/,
];
const UNEXPECTED_CHARACTER_PATTERN = new RegExp(
  `(?=[\\u0080-\\uffff])(?!${ALLOWED_CHARACTER_PATTERNS.map(({ source }) => source).join('|')})`,
);

/** Tells whether `text`, which was decoded as Windows-1252, has a character that names do not have in that position. */
export const isGarbledText = (text) => UNEXPECTED_CHARACTER_PATTERN.test(text);
