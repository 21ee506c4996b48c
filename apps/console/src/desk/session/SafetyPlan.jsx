import {Text, Textarea} from '@mantine/core';
import {psychologyTexts} from '@telehealth/rules/psychologyTexts';
import {
  SAFETY_PLAN_PARTS,
  safetyPlanInput,
} from '@telehealth/rules/schemas/psychology';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {Form} from '../../components/Form.jsx';
import {formatDateTime} from '../../utils/format.js';
import {notifyDone} from '../../utils/notify.js';
import {usePersonalForm} from './usePersonalForm.js';

// Unlike the notes beside it, the plan does not save by itself.
const Unsaved = ({saved}) => {
  const {t} = useTranslation();
  const typed = useWatch();
  const differs = SAFETY_PLAN_PARTS.some(
    (part) => typed[part].trim() !== (saved?.[part] ?? ''),
  );
  return (
    differs && (
      <Text size="xs" fw={700} c="var(--warning)" ta="right">
        {t('session.planUnsaved')}
      </Text>
    )
  );
};

export const SafetyPlan = ({memberId, plan}) => {
  const {t, i18n} = useTranslation();
  const titles = psychologyTexts(i18n.language).safetyPlan;
  const form = usePersonalForm(memberId, 'safety-plan', {
    schema: safetyPlanInput,
    defaultValues: Object.fromEntries(
      SAFETY_PLAN_PARTS.map((part) => [part, plan?.[part] ?? '']),
    ),
    onSaved: () => notifyDone(t('session.planSaved')),
  });
  return (
    <Form form={form} gap="sm" submitLabel={t('session.savePlan')}>
      <Text size="xs" c="dimmed">
        {t('session.planHelp')}{' '}
        {plan &&
          t('session.planBy', {
            name: plan.recordedBy.name,
            when: formatDateTime(plan.savedAt),
          })}
      </Text>
      {SAFETY_PLAN_PARTS.map((part) => (
        <Field
          key={part}
          name={part}
          as={Textarea}
          label={titles[part]}
          autosize
        />
      ))}
      <Unsaved saved={plan} />
    </Form>
  );
};
