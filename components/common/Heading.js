import AppText from './AppText';

const Heading = ({
  level = 2,
  variant = 'heading',
  color = 'accentText',
  ...props
}) => (
  <AppText
    role="heading"
    aria-level={level}
    variant={variant}
    color={color}
    {...props}
  />
);

export default Heading;
