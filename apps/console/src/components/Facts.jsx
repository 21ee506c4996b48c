// `facts` are [label, value] pairs; those with no value are left out.
export const Facts = ({facts}) => (
  <dl className="facts">
    {facts
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
  </dl>
);
