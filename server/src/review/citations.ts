import { perPack, type Citation, type ReplyRequest } from '@medq/core';
import { ApiError } from '../http/errors';
import type { LabelStore } from '../labels/store';

type Offered = NonNullable<ReplyRequest['citations']>[number];

const setIdsInPack = perPack(
  (pack) => new Set(JSON.stringify(pack).match(/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g)),
);

const refusal = (message: string) => new ApiError(422, 'unknown_citation', message, 'citations');

/** Lets through only real labels, and calls an excerpt a quote only where the stored label has those words. */
export async function confirmCitation(labels: LabelStore, offered: Offered): Promise<Citation> {
  const { setId, section, excerpt } = offered;
  const label = await labels.open(setId);
  if (!label && !setIdsInPack(labels.knowledge().pack).has(setId)) {
    throw refusal(
      'A citation names a label that this server does not know. Search the label and attach a passage.',
    );
  }
  if (label && !label.text(section))
    throw refusal('A citation names a section that its label does not have.');
  const verbatim = excerpt.trim() !== '' && (await labels.isVerbatim({ setId, section, excerpt }));
  if (offered.verbatim && !verbatim) {
    throw refusal('A quote was not found in its label. Search the label and attach the passage again.');
  }
  const { drug, labelDate } = label?.info ?? offered;
  return { setId, section, excerpt, verbatim, drug, labelDate };
}
