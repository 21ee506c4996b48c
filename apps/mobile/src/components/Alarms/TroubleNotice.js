import {Button, Notice} from '../Common';

const TroubleNotice = ({trouble}) =>
  trouble ? (
    <Notice
      tone={trouble.tone}
      title={trouble.title}
      action={
        <Button
          variant={trouble.tone === 'danger' ? 'filled' : 'outline'}
          {...trouble.button}
        />
      }>
      {trouble.hint}
    </Notice>
  ) : null;

export default TroubleNotice;
