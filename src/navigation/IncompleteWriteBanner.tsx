import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from '../components/Banner';
import { useOpenCrane } from '../redux/hooks';
import { incompleteWriteText } from '../utils/parameterSets/incompleteWriteText';

export function IncompleteWriteBanner() {
  const navigation = useNavigation();
  if (!useOpenCrane().incompleteWrite) return null;
  return (
    <Banner
      tone="fault"
      icon={TriangleAlert}
      text={incompleteWriteText}
      onPress={() => navigation.navigate('IncompleteWrite')}
    />
  );
}
