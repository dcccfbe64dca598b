import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** A calm message that needs attention, such as a form error. */
const Notice = ({ text }) => {
  useAnnouncement(text);
  return (
    <Row role="alert" style={styles.notice}>
      <Icon name="information-outline" size={18} color="notice" />
      <AppText color="notice">{text}</AppText>
    </Row>
  );
};

const styles = StyleSheet.create({ notice: { alignItems: 'flex-start' } });

export default Notice;
