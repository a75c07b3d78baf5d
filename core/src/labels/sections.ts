/** The sections that are kept, by openFDA's field name, in reading order, with the title to show. */
const TITLES = {
  boxed_warning: 'Boxed warning',
  active_ingredient: 'Active ingredients',
  purpose: 'Purpose',
  indications_and_usage: 'Uses',
  dosage_and_administration: 'Dosage and administration',
  dosage_forms_and_strengths: 'Forms and strengths',
  contraindications: 'Contraindications',
  warnings_and_cautions: 'Warnings and precautions',
  warnings: 'Warnings',
  do_not_use: 'Do not use',
  ask_doctor: 'Ask a doctor before use',
  ask_doctor_or_pharmacist: 'Ask a doctor or pharmacist before use',
  when_using: 'When using this product',
  stop_use: 'Stop use and ask a doctor',
  pregnancy_or_breast_feeding: 'If pregnant or breastfeeding',
  keep_out_of_reach_of_children: 'Keep out of reach of children',
  precautions: 'Precautions',
  general_precautions: 'General precautions',
  laboratory_tests: 'Laboratory tests',
  adverse_reactions: 'Adverse reactions',
  drug_interactions: 'Drug interactions',
  drug_and_or_laboratory_test_interactions: 'Drug and laboratory test interactions',
  use_in_specific_populations: 'Use in specific populations',
  pregnancy: 'Pregnancy',
  teratogenic_effects: 'Teratogenic effects',
  nonteratogenic_effects: 'Nonteratogenic effects',
  labor_and_delivery: 'Labor and delivery',
  lactation: 'Lactation',
  nursing_mothers: 'Nursing mothers',
  females_and_males_of_reproductive_potential: 'Reproductive potential',
  pediatric_use: 'Use in children',
  geriatric_use: 'Use in older adults',
  drug_abuse_and_dependence: 'Abuse and dependence',
  controlled_substance: 'Controlled substance',
  abuse: 'Abuse',
  dependence: 'Dependence',
  overdosage: 'Overdose',
  description: 'Description',
  inactive_ingredient: 'Inactive ingredients',
  clinical_pharmacology: 'Clinical pharmacology',
  mechanism_of_action: 'How it works',
  pharmacodynamics: 'Pharmacodynamics',
  pharmacokinetics: 'Pharmacokinetics',
  pharmacogenomics: 'Pharmacogenomics',
  microbiology: 'Microbiology',
  carcinogenesis_and_mutagenesis_and_impairment_of_fertility: 'Cancer risk and fertility',
  clinical_studies: 'Clinical studies',
  how_supplied: 'How supplied',
  storage_and_handling: 'Storage and handling',
  safe_handling_warning: 'Safe handling',
  other_safety_information: 'Other safety information',
  risks: 'Risks',
  information_for_patients: 'Information for patients',
  patient_medication_information: 'Patient medication information',
  spl_medguide: 'Medication Guide',
  spl_patient_package_insert: 'Patient information leaflet',
  instructions_for_use: 'Instructions for use',
  spl_unclassified_section: 'Other information',
};

export const LABEL_SECTIONS: readonly string[] = Object.keys(TITLES);

const titles = new Map(Object.entries(TITLES));

export const labelSectionTitle = (section: string): string =>
  titles.get(section) ?? section.replaceAll('_', ' ');

/** The sections whose table markup is kept: doses, and the warnings whose rows must be read one by one. */
export const SECTIONS_WITH_TABLES: readonly string[] = [
  'dosage_and_administration',
  'contraindications',
  'warnings_and_cautions',
  'warnings',
  'precautions',
  'drug_interactions',
];

const POPULATIONS = [
  'pregnancy',
  'labor_and_delivery',
  'lactation',
  'nursing_mothers',
  'females_and_males_of_reproductive_potential',
  'pediatric_use',
  'geriatric_use',
];

/** openFDA gives a subsection twice: as a field of its own, and inside its parent. */
// prettier-ignore
export const SUBSECTIONS: ReadonlyMap<string, readonly string[]> = new Map(Object.entries({
  use_in_specific_populations: POPULATIONS,
  precautions: [
    ...POPULATIONS, 'general_precautions', 'information_for_patients', 'laboratory_tests', 'drug_interactions',
    'drug_and_or_laboratory_test_interactions', 'carcinogenesis_and_mutagenesis_and_impairment_of_fertility',
  ],
  warnings: [
    'do_not_use', 'ask_doctor', 'ask_doctor_or_pharmacist', 'when_using', 'stop_use', 'pregnancy_or_breast_feeding',
    'keep_out_of_reach_of_children',
  ],
  clinical_pharmacology: ['mechanism_of_action', 'pharmacodynamics', 'pharmacokinetics', 'pharmacogenomics', 'microbiology'],
  drug_abuse_and_dependence: ['controlled_substance', 'abuse', 'dependence'],
  teratogenic_effects: ['pregnancy'],
  nonteratogenic_effects: ['pregnancy'],
  how_supplied: ['storage_and_handling'],
}));
