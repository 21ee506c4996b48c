import {Alert} from '@mantine/core';
import {IconAlertCircle} from '@tabler/icons-react';
import {describeProblem} from '../utils/format.js';

export const ProblemAlert = ({problem, children, ...props}) =>
  problem && (
    <Alert color="red" p="sm" icon={<IconAlertCircle aria-hidden />} {...props}>
      {describeProblem(problem)}
      {children}
    </Alert>
  );

const reveal = (element) => element?.scrollIntoView({block: 'nearest'});

// Why a form was not saved. A long form's buttons stay in view, so this must come into it.
export const FormProblem = (props) => <ProblemAlert ref={reveal} {...props} />;
