import { type Citation, type LabelMatch, labelSectionTitle } from '@medq/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { Paperclip } from 'react-native-feather';
import { Button } from '@/app/components/buttons/Button';
import { Chip, Wrap } from '@/app/components/buttons/Chip';
import { Card } from '@/app/components/cards/Card';
import { Loaded } from '@/app/components/feedback/Loaded';
import { Notice } from '@/app/components/feedback/Notice';
import { SearchBar } from '@/app/components/inputs/SearchBar';
import { Sheet } from '@/app/components/layout/Sheet';
import { Row, RowGroup } from '@/app/components/cards/Row';
import { ROUTE_NAMES } from '@/app/components/medicines/vocabulary';
import { Text } from '@/app/components/text/Text';
import { shownDate } from '@/app/wording';
import { useLabelOutlineQuery, useLabelSearchQuery } from '@/data/labels';
import { usePassagesQuery } from '@/data/review/queries';

const FEWEST_LETTERS = 3;
const MOST_LETTERS = 200;

type OnAttach = (citation: Citation) => void;

const searchable = (typed: string) =>
  typed.trim().length < FEWEST_LETTERS ? undefined : typed.trim().slice(0, MOST_LETTERS);

function MedicineChoice({ suggested, onChoose }: { suggested: string[]; onChoose: (name: string) => void }) {
  const [typed, setTyped] = useState('');
  const name = searchable(typed);
  const query = useLabelSearchQuery(name ?? skipToken);
  return (
    <>
      <SearchBar label="Which medicine’s label?" value={typed} onChange={setTyped} />
      {name ? (
        <Loaded query={query} what="medicines">
          {(hits) =>
            hits.length > 0 ? (
              <RowGroup>
                {hits.map(({ displayName, genericName, product }, index) => (
                  <Row
                    key={index}
                    title={displayName}
                    detail={`${genericName} · ${ROUTE_NAMES[product.route]}`}
                    onPress={() => onChoose(displayName)}
                  />
                ))}
              </RowGroup>
            ) : (
              <Text tone="muted">
                No medicine has that name. Check the spelling, or try its generic name.
              </Text>
            )
          }
        </Loaded>
      ) : (
        <Wrap>
          {suggested.map((one) => (
            <Chip key={one} label={one} action="use" onPress={() => onChoose(one)} />
          ))}
        </Wrap>
      )}
    </>
  );
}

function Passages({ label, onAttach }: { label: LabelMatch; onAttach: OnAttach }) {
  const [typed, setTyped] = useState('');
  const q = searchable(typed);
  const query = usePassagesQuery(q ? { setId: label.setId, q } : skipToken);
  return (
    <>
      <Text variant="caption" tone="muted">
        {[
          `Label: ${label.drug}`,
          label.labelDate && shownDate(label.labelDate),
          !label.complete && 'only some sections are held',
        ]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {!label.exact && (
        <Notice
          tone="moderate"
          message="This label is for another form, salt or brand. Its doses may not apply."
        />
      )}
      <SearchBar label="Words to find in the label" value={typed} onChange={setTyped} autoFocus />
      {q && (
        <Loaded query={query} what="passages">
          {(passages) =>
            passages.length > 0 ? (
              passages.map((passage, index) => (
                <Card key={index}>
                  <Text variant="label" tone="muted">
                    {labelSectionTitle(passage.section)}
                  </Text>
                  <Text>{`“${passage.excerpt}”`}</Text>
                  <Button
                    label="Attach"
                    spokenLabel={`Attach passage ${index + 1}`}
                    icon={Paperclip}
                    variant="secondary"
                    small
                    onPress={() => onAttach(passage)}
                  />
                </Card>
              ))
            ) : (
              <Text tone="muted">No passage has those words. Try others.</Text>
            )
          }
        </Loaded>
      )}
    </>
  );
}

function LabelOf({ name, onAttach }: { name: string; onAttach: OnAttach }) {
  const query = useLabelOutlineQuery(name);
  return (
    <Loaded query={query} what="the label">
      {({ label }) =>
        label ? (
          <Passages label={label} onAttach={onAttach} />
        ) : (
          <Notice
            message={`This server holds no label for ${name}. Name your source in the reply instead.`}
          />
        )
      }
    </Loaded>
  );
}

/** First the medicine, then words in its label. */
export function PassageSearch({
  suggested,
  onAttach,
  onClose,
}: {
  suggested: string[];
  onAttach: OnAttach;
  onClose: () => void;
}) {
  const [name, setName] = useState<string>();
  return (
    <Sheet title="Cite a label" onClose={onClose}>
      {name ? (
        <>
          <Wrap>
            <Chip label={name} action="remove" onPress={() => setName(undefined)} />
          </Wrap>
          <LabelOf name={name} onAttach={onAttach} />
        </>
      ) : (
        <MedicineChoice suggested={suggested} onChoose={setName} />
      )}
    </Sheet>
  );
}
