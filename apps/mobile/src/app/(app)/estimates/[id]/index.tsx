import { useLocalSearchParams } from 'expo-router';
import { EditorScreen } from '@/estimates/editor/screens/EditorScreen';

export default function EstimateRoute() {
  return <EditorScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
