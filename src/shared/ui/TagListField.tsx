import { difference, without } from 'es-toolkit';
import { useState } from 'react';
import {
  appendTypedTags,
  parseTagList,
  type TagListDraft,
  type TagListLimit,
} from '@domain/tagList';
import { ActionButton } from './ActionButton';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { TextField, type TextFieldProps } from './TextField';
import { ThemedText } from './ThemedText';

const MAX_SUGGESTIONS = 5;

interface Props extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'placeholder' | 'error' | 'InputComponent'
> {
  value: TagListDraft;
  onChange: (value: TagListDraft) => void;
  limit: TagListLimit;
  /** Returns the tags to offer for the key being typed, which may be empty. */
  getSuggestions?: (prefix: string) => string[];
}

/** Edits a list of tags. Typed text is previewed as the chips that it will become. */
export function TagListField({ value, onChange, limit, getSuggestions, error, ...field }: Props) {
  const [additionError, setAdditionError] = useState<string | null>(null);
  const typedTags = parseTagList(value.text).tags;
  const suggestions = difference(getSuggestions?.(typedTags.at(-1) ?? '') ?? [], [
    ...value.tags,
    ...typedTags,
  ]);

  function changeValue(nextValue: TagListDraft) {
    setAdditionError(null);
    onChange(nextValue);
  }

  function addTags(text: string) {
    const result = appendTypedTags(value.tags, text, limit);
    if (result.error === null) changeValue({ tags: result.tags, text: '' });
    else setAdditionError(result.error);
  }

  return (
    <Column gap={4}>
      <TextField
        {...field}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        value={value.text}
        onChangeText={(text) => changeValue({ ...value, text })}
        onSubmitEditing={() => addTags(value.text)}
        error={additionError ?? error}
        trailing={
          value.text !== '' && (
            <ActionButton label="Add" kind="plain" onPress={() => addTags(value.text)} />
          )
        }
      />
      <Row wrap>
        {value.tags.map((tag) => (
          <Chip
            key={tag}
            kind="tinted"
            label={`#${tag}`}
            aria-label={`Remove #${tag}`}
            trailing={<Icon name="close" size={14} color="orange" />}
            onPress={() => changeValue({ ...value, tags: without(value.tags, tag) })}
          />
        ))}
        {difference(typedTags, value.tags)
          .slice(0, limit.maxCount)
          .map((tag) => (
            <Chip
              key={tag}
              kind="outlined"
              label={`#${tag}`}
              aria-label={`Add #${tag}`}
              onPress={() => addTags(value.text)}
            />
          ))}
      </Row>
      {suggestions.length > 0 && (
        <ThemedText variant="caption" color="muted">
          Used in this group
        </ThemedText>
      )}
      <Row wrap>
        {suggestions.slice(0, MAX_SUGGESTIONS).map((tag) => (
          <Chip
            key={tag}
            icon="add"
            label={`#${tag}`}
            aria-label={`Add #${tag}`}
            onPress={() => addTags([...typedTags.slice(0, -1), tag].join(','))}
          />
        ))}
      </Row>
    </Column>
  );
}
