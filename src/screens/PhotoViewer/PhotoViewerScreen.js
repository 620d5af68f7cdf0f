import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../context/ServicesContext';
import { PhotoBrowser } from './PhotoBrowser';

export function PhotoViewerScreen({ navigation, route }) {
  const { noteId, photoId } = route.params;
  const { notes } = useServices();
  // The key is that of the note's screen, so the photos are there at the first render.
  const {
    data: photos,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['note', noteId],
    queryFn: () => notes.getNote(noteId),
    select: note => note?.photos ?? [],
  });

  if (photos?.length > 0) {
    const index = photos.findIndex(photo => photo.id === photoId);
    return <PhotoBrowser photos={photos} initialIndex={Math.max(0, index)} />;
  }
  return (
    <Screen>
      <NavigationBar />
      {photos ? (
        <EmptyState
          icon={ImageOff}
          title="No photos left"
          message="This note’s photos were deleted."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <LoadingState isError={isError} onRetry={refetch} />
      )}
    </Screen>
  );
}
