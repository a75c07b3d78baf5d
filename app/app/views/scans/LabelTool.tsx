import { LABEL_LANGUAGES, labelLanguageFor, PLAIN_ENGLISH } from '@medq/core';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { Select } from '@/app/components/inputs/Select';
import { UNSET_LOCALE } from '@/data/account/account';
import { useAppDispatch, useUser } from '@/data/hooks';
import type { ToolProps } from '@/types/area';
import { LabelResult } from './LabelResult';
import { sendScan, useScanDraft } from './scan-draft';
import { ScanFlow } from './ScanFlow';

const OPTIONS = LABEL_LANGUAGES.map(({ code, name, ownName }) => ({
  value: code,
  label: ownName.includes(name) ? ownName : `${ownName} (${name})`,
}));

export function LabelTool({ record }: ToolProps) {
  const dispatch = useAppDispatch();
  const place = { profileId: record.id, type: 'label' } as const;
  const { job } = useScanDraft(place).draft;
  const locale = useUser()?.locale ?? UNSET_LOCALE;
  const preferred = labelLanguageFor(locale === UNSET_LOCALE ? getLocales()[0].languageTag : locale);
  const [chosen, setChosen] = useState(job?.targetLang ?? undefined);
  const targetLang = chosen ?? (preferred ?? PLAIN_ENGLISH).code;

  function choose(code: string) {
    setChosen(code);
    if (job) void dispatch(sendScan({ ...place, ocrText: job.ocrText, targetLang: code }));
  }

  const hint =
    preferred || chosen ? undefined : 'Your language is not offered yet. Choose one that you can read.';
  return (
    <ScanFlow
      place={place}
      targetLang={targetLang}
      options={<Select label="Language" hint={hint} options={OPTIONS} value={targetLang} onChange={choose} />}
    >
      {(done) => done.type === 'label' && <LabelResult result={done.result} record={record} />}
    </ScanFlow>
  );
}
