import { inventLabel, setIdFor } from '../../../../core/src/labels/testing/invented';

export { inventLabel, setIdFor };

export const download = (...results: unknown[]): Buffer =>
  Buffer.from(JSON.stringify({ meta: { results: { total: results.length } }, results }));

const section = (code: string, body: string) =>
  `<component><section><code code="${code}"/>${body}</section></component>`;

/** A made-up SPL document for Quuxal (quuxazepam) extended-release tablets. */
export const SPL = Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
<document xmlns="urn:hl7-org:v3">
  <code code="34391-3" displayName="HUMAN PRESCRIPTION DRUG LABEL"/>
  <effectiveTime value="20230302"/><setId root="${setIdFor('Quuxal')}"/><versionNumber value="4"/>
  <component><structuredBody>
    ${section(
      '48780-1',
      `<subject><manufacturedProduct><manufacturedProduct>
        <name>Quuxal</name><formCode displayName="TABLET, EXTENDED RELEASE"/>
        <asEntityWithGeneric><genericMedicine><name>quuxazepam</name></genericMedicine></asEntityWithGeneric>
        <ingredient classCode="ACTIB"><ingredientSubstance><name>QUUXAZEPAM HYDROCHLORIDE</name></ingredientSubstance></ingredient>
        <ingredient classCode="IACT"><ingredientSubstance><name>TALC</name></ingredientSubstance></ingredient>
      </manufacturedProduct>
      <consumedIn><substanceAdministration><routeCode displayName="ORAL"/></substanceAdministration></consumedIn>
      </manufacturedProduct></subject>`,
    )}
    ${section('34068-7', '<text><table><tr><td>Gnomes</td><td>&lt; 2 mg</td></tr></table></text>')}
    ${section(
      '42232-9',
      `<title>PRECAUTIONS</title>${section('34073-7', '<title>Drug Interactions</title><text><paragraph>Avoid use with <content>warfarin</content> ± tea.</paragraph></text>')}`,
    )}
  </structuredBody></component>
</document>`);
