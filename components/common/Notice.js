import { defineStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** A calm message that needs attention, such as a form error. */
const Notice = ({ text }) => {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <Row role="alert" style={styles.notice}>
      <Icon name="information-outline" size={18} color="notice" />
      <AppText color="notice">{text}</AppText>
    </Row>
  );
};

const useStyles = defineStyles(() => ({
  notice: { alignItems: 'flex-start' },
}));

export default Notice;
