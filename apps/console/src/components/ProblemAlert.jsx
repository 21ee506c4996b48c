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
