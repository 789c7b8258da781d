import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from '../components/Banner';
import { useOpenCrane } from '../redux/hooks';

export function IncompleteWriteBanner() {
  const navigation = useNavigation();
  if (!useOpenCrane().incompleteWrite) return null;
  return (
    <Banner
      tone="fault"
      icon={TriangleAlert}
      text="A parameter write has not finished. Do not operate the hoist."
      onPress={() => navigation.navigate('IncompleteWrite')}
    />
  );
}
