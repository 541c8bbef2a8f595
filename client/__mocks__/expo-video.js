import { useMemo } from 'react';
import { View } from 'react-native';

export const useVideoPlayer = (source) => useMemo(() => ({ source, play: jest.fn() }), [source]);

export const VideoView = (props) => <View testID="video-view" {...props} />;
