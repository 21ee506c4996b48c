export {default as Badge} from './Badge';
export {default as Button} from './Button';
export {default as Card} from './Card';
export {default as CareAction} from './CareAction';
export {default as Chips} from './Chips';
export {default as DatedCard} from './DatedCard';
export {default as EmergencyNumbers} from './EmergencyNumbers';
export {default as EmptyState} from './EmptyState';
export {default as Field} from './Field';
export {default as Header} from './Header';
export {default as Icon} from './Icon';
export {default as IconButton} from './IconButton';
export {default as IconDisc} from './IconDisc';
export {default as Input} from './Input';
export {default as LabelBand} from './LabelBand';
export {default as Labelled} from './Labelled';
export {default as LinkCard} from './LinkCard';
export {default as ListRow} from './ListRow';
export {
  default as MembershipGate,
  useInactive,
  useWhenActive,
} from './MembershipGate';
export {default as MembershipInactive} from './MembershipInactive';
export {default as Notice} from './Notice';
export {default as OfflineStrip} from './OfflineStrip';
export {default as Pill} from './Pill';
export {default as QueryList} from './QueryList';
export {default as QueryState} from './QueryState';
export {default as Screen} from './Screen';
export {default as Section} from './Section';
export {default as Sheet} from './Sheet';
export {default as SubmitButton} from './SubmitButton';
export {default as Switch} from './Switch';
export {default as Text} from './Text';
export {default as Touchable} from './Touchable';
