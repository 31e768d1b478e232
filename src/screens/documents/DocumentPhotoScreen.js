import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import Screen from '../../components/Screen';
import ZoomableView from '../../components/ZoomableView';

/** Shows the downloaded picture at the route parameter `uri`, under `title`. */
export default function DocumentPhotoScreen({ route }) {
  const { title, uri } = route.params;
  return (
    <Screen title={title}>
      <ZoomableView>
        <Image
          source={{ uri }}
          alt={title}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
    </Screen>
  );
}
