import {Alert, Button} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {FormProblem} from '../../components/ProblemAlert.jsx';

const QUESTIONS = [
  'import_columns_missing',
  'import_column_choice',
  'import_sheet_choice',
];
const PASSING = ['import_interrupted', 'import_conflict'];

// A file that only needs a choice gets a question rather than an error.
export const ImportProblem = ({problem, job: {layout}, onRetry}) => {
  const {t} = useTranslation();
  if (!QUESTIONS.includes(problem.code)) {
    return (
      <FormProblem problem={problem}>
        {PASSING.includes(problem.code) && (
          <Button variant="subtle" size="compact-sm" ml="sm" onClick={onRetry}>
            {t('common.retry')}
          </Button>
        )}
      </FormProblem>
    );
  }
  const lacking = layout.fields.filter(
    ({required, likely, field}) =>
      required && !layout.columns[field] && likely.length < 2,
  );
  const fields = problem.details.field
    ? [problem.details.field]
    : lacking.map(({field}) => field);
  return (
    <Alert color="yellow" p="sm">
      {t(`imports.questions.${problem.code}`, {
        fields: fields.map((field) => t(`fields.${field}`)).join(', '),
      })}
    </Alert>
  );
};
