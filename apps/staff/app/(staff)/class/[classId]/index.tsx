import { Redirect, useLocalSearchParams } from 'expo-router';

export default function ClassRoute() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return <Redirect href={`/class/${classId}/children`} />;
}
