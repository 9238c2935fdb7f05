import { isWritten } from '@rollbook/core/newsfeed/schema';
import { useLocalSearchParams } from 'expo-router';
import { Only } from '@/src/features/frame/StaffScreen';
import { ComposerScreen } from '@/src/features/newsfeed/ComposerScreen';

export default function NewPostRoute() {
  const { type } = useLocalSearchParams<{ type?: string }>();
  return (
    <Only module="newsfeed">
      <ComposerScreen key={type} type={isWritten(type) ? type : 'text'} />
    </Only>
  );
}
