import { HelpCircle } from 'react-native-feather';
import { useKnowledge } from '@/data/knowledge';
import { Chip, Wrap } from '../buttons/Chip';
import { Notice } from '../feedback/Notice';

const MOST_SUGGESTIONS = 5;

/** For a name that stands for no product. A near spelling is offered, never assumed. */
export function NameDoubt({ name, onRename }: { name: string; onRename: (name: string) => void }) {
  const resolution = useKnowledge().resolver.resolve(name);
  const suggestions =
    resolution.status === 'uncertain' ? resolution.suggestions.slice(0, MOST_SUGGESTIONS) : [];
  const message =
    suggestions.length > 0
      ? 'We are not sure which medicine this is. Is it one of these?'
      : 'We do not know this name. It can be saved, but no check will cover it.';
  return (
    <Notice tone="moderate" icon={HelpCircle} title="Not checked" message={message}>
      {suggestions.length > 0 && (
        <Wrap>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} action="use" onPress={() => onRename(suggestion)} />
          ))}
        </Wrap>
      )}
    </Notice>
  );
}
