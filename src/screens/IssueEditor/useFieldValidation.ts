import { attempt } from 'es-toolkit';
import { useRef, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { getUserMessage } from 'src/domain/errors';
import { issueSchema, parseChanges } from 'src/domain/schemas';
import type { IssueFields } from 'src/types/records';

const TEXT_FIELD_NAMES = ['title', 'location', 'description'] as const;

type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

export interface FieldValidation {
  /** Returns false, and focuses the first invalid field, when there is one. */
  validateFields(): boolean;
  getFieldProps(name: TextFieldName): {
    ref: Ref<TextInput>;
    value: string;
    errorMessage: string | undefined;
  };
}

/** Errors appear once `validateFields` fails, and then update with `fields`. */
export function useFieldValidation(fields: IssueFields): FieldValidation {
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const inputRefs = {
    title: useRef<TextInput>(null),
    location: useRef<TextInput>(null),
    description: useRef<TextInput>(null),
  };

  function getErrorMessage(name: TextFieldName): string | undefined {
    const [error] = attempt(() =>
      parseChanges(issueSchema, { [name]: fields[name] }),
    );
    return error ? getUserMessage(error) : undefined;
  }

  return {
    validateFields() {
      const invalidName = TEXT_FIELD_NAMES.find(getErrorMessage);
      if (invalidName) {
        setAreErrorsShown(true);
        inputRefs[invalidName].current?.focus();
      }
      return invalidName === undefined;
    },
    getFieldProps: name => ({
      ref: inputRefs[name],
      value: fields[name] ?? '',
      errorMessage: areErrorsShown ? getErrorMessage(name) : undefined,
    }),
  };
}
