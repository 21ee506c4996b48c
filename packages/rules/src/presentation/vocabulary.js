// The price list's abbreviations, without accents or case. A word that is not
// here makes the reader give up, so the presentation is shown as written.
const wordSet = (words) => new Set(words.trim().split(/\s+/));

// Other spellings of the words that FORMS uses.
export const SPELLINGS = new Map(
  Object.entries({
    com: 'comp cpd comprimido comprimidos',
    rev: 'reve revestido revestidos',
    cap: 'caps capsula capsulas',
    dura: 'dur',
    drg: 'dragea drageas',
    efev: 'eferv efervescente',
    mast: 'mas',
    orodisp: 'orod orodispersiveis',
    subl: 'sub-ling',
    mcgran: 'microg mgran',
    sus: 'susp',
    emu: 'emul',
    or: 'oral',
    xpe: 'xarope',
    crem: 'cr creme',
    derm: 'der top',
    vag: 'vaginal',
    nas: 'nasal',
    oft: 'ocu',
    xamp: 'shamp xampu',
    pas: 'past',
    extemp: 'ext',
  }).flatMap(([word, others]) => others.split(' ').map((one) => [one, word])),
);

// Words of a form that say nothing a member chooses by.
export const FILLERS = wordSet('p/ c/ esteril liof');

// Counted forms: [English, English plural, Portuguese, Portuguese plural].
// Measured forms: [English, Portuguese]. Only `comparable` forms are offered in
// place of one another: injections and inhalers differ by their device.
const counted = (written, names, comparable = true) => ({
  written,
  names,
  comparable,
  counted: true,
});
const measured = (written, names, comparable = true) => ({
  written,
  names,
  comparable,
  counted: false,
});

// prettier-ignore
export const FORMS = {
  tablet: counted(['com', 'com or'], ['tablet', 'tablets', 'comprimido', 'comprimidos']),
  coatedTablet: counted(['com rev', 'com rev or'], ['coated tablet', 'coated tablets', 'comprimido revestido', 'comprimidos revestidos']),
  chewableTablet: counted(['com mast'], ['chewable tablet', 'chewable tablets', 'comprimido mastigável', 'comprimidos mastigáveis']),
  effervescentTablet: counted(['com efev'], ['effervescent tablet', 'effervescent tablets', 'comprimido efervescente', 'comprimidos efervescentes']),
  dispersibleTablet: counted(['com disp'], ['dispersible tablet', 'dispersible tablets', 'comprimido dispersível', 'comprimidos dispersíveis']),
  orodispersibleTablet: counted(['com orodisp'], ['orodispersible tablet', 'orodispersible tablets', 'comprimido orodispersível', 'comprimidos orodispersíveis']),
  sublingualTablet: counted(['com subl'], ['sublingual tablet', 'sublingual tablets', 'comprimido sublingual', 'comprimidos sublinguais']),
  vaginalTablet: counted(['com vag'], ['vaginal tablet', 'vaginal tablets', 'comprimido vaginal', 'comprimidos vaginais']),
  sugarCoatedTablet: counted(['drg'], ['sugar-coated tablet', 'sugar-coated tablets', 'drágea', 'drágeas']),
  capsule: counted(['cap', 'cap gel'], ['capsule', 'capsules', 'cápsula', 'cápsulas']),
  hardCapsule: counted(['cap dura', 'cap gel dura'], ['hard capsule', 'hard capsules', 'cápsula dura', 'cápsulas duras']),
  softCapsule: counted(['cap mole', 'cap gel mole'], ['soft capsule', 'soft capsules', 'cápsula mole', 'cápsulas moles']),
  granuleCapsule: counted(['cap gel mcgran', 'cap dura mcgran', 'cap gel dura mcgran'], ['capsule of microgranules', 'capsules of microgranules', 'cápsula com microgrânulos', 'cápsulas com microgrânulos']),
  inhalationCapsule: counted(['cap po inal', 'cap gel dura po inal', 'cap gel dura inal', 'cap dura po inal'], ['capsule for inhalation', 'capsules for inhalation', 'cápsula para inalação', 'cápsulas para inalação'], false),
  lozenge: counted(['pas'], ['lozenge', 'lozenges', 'pastilha', 'pastilhas']),
  suppository: counted(['sup', 'sup ret'], ['suppository', 'suppositories', 'supositório', 'supositórios']),
  syrup: measured(['xpe'], ['syrup', 'xarope']),
  elixir: measured(['elx'], ['elixir', 'elixir']),
  oralSolution: measured(['sol or'], ['oral solution', 'solução oral']),
  oralSuspension: measured(['sus or'], ['oral suspension', 'suspensão oral']),
  oralEmulsion: measured(['emu or'], ['oral emulsion', 'emulsão oral']),
  suspensionPowder: measured(['po sus or', 'po prep extemp sus or'], ['powder for oral suspension', 'pó para suspensão oral']),
  solutionPowder: measured(['po sol or'], ['powder for oral solution', 'pó para solução oral'], false),
  effervescentPowder: measured(['po efev'], ['effervescent powder', 'pó efervescente'], false),
  granules: measured(['gran', 'gran or'], ['granules', 'granulado'], false),
  cream: measured(['crem'], ['cream', 'creme'], false),
  skinCream: measured(['crem derm'], ['skin cream', 'creme dermatológico']),
  vaginalCream: measured(['crem vag'], ['vaginal cream', 'creme vaginal']),
  ointment: measured(['pom'], ['ointment', 'pomada'], false),
  skinOintment: measured(['pom derm'], ['skin ointment', 'pomada dermatológica']),
  eyeOintment: measured(['pom oft'], ['eye ointment', 'pomada oftálmica']),
  gel: measured(['gel'], ['gel', 'gel'], false),
  skinGel: measured(['gel derm'], ['skin gel', 'gel dermatológico']),
  vaginalGel: measured(['gel vag'], ['vaginal gel', 'gel vaginal']),
  lotion: measured(['loc', 'loc derm'], ['lotion', 'loção']),
  shampoo: measured(['xamp'], ['shampoo', 'xampu']),
  skinSolution: measured(['sol derm'], ['topical solution', 'solução tópica']),
  eyeSolution: measured(['sol oft'], ['eye solution', 'solução oftálmica (colírio)']),
  eyeSuspension: measured(['sus oft'], ['eye suspension', 'suspensão oftálmica (colírio)']),
  earSolution: measured(['sol oto'], ['ear solution', 'solução otológica']),
  nasalSolution: measured(['sol nas'], ['nasal solution', 'solução nasal'], false),
  inhalationSolution: measured(['sol inal'], ['solution for inhalation', 'solução para inalação'], false),
  injection: measured(['sol inj'], ['solution for injection', 'solução injetável'], false),
  veinInjection: measured(['sol inj iv'], ['solution for intravenous injection', 'solução injetável intravenosa'], false),
  muscleInjection: measured(['sol inj im'], ['solution for intramuscular injection', 'solução injetável intramuscular'], false),
  injectionSuspension: measured(['sus inj'], ['suspension for injection', 'suspensão injetável'], false),
};

export const RELEASES = {
  prolonged: {
    written: / (lib (prol|prolong)|ap)\b/,
    names: ['prolonged release', 'liberação prolongada'],
  },
  delayed: {
    written: / lib (retard|ret)\b/,
    names: ['delayed release', 'liberação retardada'],
  },
  controlled: {
    written: / lib (cont|contr|control)\b/,
    names: ['controlled release', 'liberação controlada'],
  },
  slow: {
    written: / lib (lenta|lent)\b/,
    names: ['slow release', 'liberação lenta'],
  },
  modified: {
    written: / lib mod\b/,
    names: ['modified release', 'liberação modificada'],
  },
};

export const BOXES = wordSet('ct cx cart est estojo display');
export const CONTAINERS = wordSet(
  'bl str strip env fr bg bisn tb pt amp fa flac sach sache bols ser carp',
);
export const DROPPERS = wordSet('got cgt gts');
export const MATERIALS = wordSet(`
  al alu plas plast pvc pvdc pe pead pebd pet pp pctfe aclar poliet poli pap papel kraft vd lam
  inc incolor trans transp transl opc amb leit leitoso bco br branco lar laranja verde
  calend cal dessec preenc preench preenchida preenchidas sist fech fechado`);
// What comes in the box to measure or apply the medicine.
export const ACCESSORIES = wordSet(`
  cp cop copo med ser dos dosad dosador dosadora dosif col colher cgt got aplic apl aplicador
  adapt plas`);
