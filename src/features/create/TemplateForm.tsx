import type { ParseKeys } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { SECURITIES, type InputErrors, type Inputs, type Template } from '../../domain/make/templates';
import { Card } from '../../ui/Card';
import { Segmented } from '../../ui/Segmented';
import { TextField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';

const VERBATIM: TextInputProps = { autoCapitalize: 'none' };
const EMAIL: TextInputProps = { autoCapitalize: 'none', inputMode: 'email' };
const PHONE: TextInputProps = { inputMode: 'tel' };
const NAME: TextInputProps = { autoCapitalize: 'words' };
const LONG: TextInputProps = { multiline: true };

const FIELDS: Record<Template, [name: string, label: ParseKeys, keyboard?: TextInputProps][]> = {
  text: [['text', 'payload.type.text', { ...LONG, ...VERBATIM }]],
  wifi: [
    ['ssid', 'payload.field.ssid', VERBATIM],
    ['password', 'payload.field.password', VERBATIM],
  ],
  contact: [
    ['name', 'payload.field.name', NAME],
    ['phone', 'payload.field.phone', PHONE],
    ['email', 'payload.field.email', EMAIL],
    ['org', 'payload.field.org', NAME],
  ],
  email: [
    ['to', 'payload.field.to', EMAIL],
    ['subject', 'payload.field.subject'],
    ['body', 'payload.field.body', LONG],
  ],
  phone: [['number', 'payload.field.phone', PHONE]],
};

interface Props {
  template: Template;
  input: Inputs[Template];
  errors: InputErrors;
  /** An empty field is not called wrong until the user has emptied it, or has asked for the code. */
  showAllErrors: boolean;
  onChange(change: Record<string, string | boolean>): void;
}

export function TemplateForm({ template, input, errors, showAllErrors, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [left, setLeft] = useState<string[]>([]);
  const values: Record<string, string | boolean> = input;
  const wifi = 'ssid' in input ? input : null;
  const fields = FIELDS[template].filter(([name]) => name !== 'password' || wifi?.security !== 'nopass');

  return (
    <>
      {fields.map(([name, label, keyboard]) => {
        const error = errors[name];
        const isShown = error && (error !== 'required' || showAllErrors || left.includes(name));
        return (
          <TextField
            key={name}
            label={t(label)}
            value={String(values[name])}
            error={isShown ? t(`create.error.${error}`) : undefined}
            onChangeText={text => onChange({ [name]: text })}
            onBlur={() => values[name] !== '' && setLeft([...left, name])}
            {...keyboard}
          />
        );
      })}
      {wifi && (
        <>
          <Segmented
            label={t('payload.field.security')}
            options={SECURITIES.map(value => ({ value, label: t(`payload.security.${value}`) }))}
            value={wifi.security}
            onChange={security => onChange({ security })}
          />
          <Card>
            <Toggle label={t('payload.field.hidden')} value={wifi.hidden} onChange={hidden => onChange({ hidden })} />
          </Card>
        </>
      )}
    </>
  );
}
