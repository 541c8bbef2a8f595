import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { useEffect, useMemo, useState } from 'react';
import { Keyboard, Text, View } from 'react-native';
import { MAX_NAME_LENGTH } from '#core/route';
import { DESIGNS } from '../../drawing/posters/templates';
import { posterMakerStyles as styles } from '../../styles/poster';
import { colors, text } from '../../theme';
import { routeShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Page } from '../common/Page';
import { TextField } from '../common/TextField';
import { ShareButtons } from '../studio/ShareButtons';
import { FittedPoster } from './FittedPoster';
import { Gallery } from './Gallery';
import { LeftOutNote } from './LeftOutNote';
import { PosterExport } from './PosterExport';
import { PosterPreview } from './PosterPreview';

function useIsKeyboardUp() {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isUp;
}

export const POSTER_TITLE = 'Poster';

// Saved when an export starts, so that it is what remains if the app is closed meanwhile.
const CUT_OFF = 'The export was cut off.';

export function PosterMaker({ route, project, change }) {
  const { photoIds } = project;
  const designs = useMemo(
    () => DESIGNS.map((it) => (photoIds[it.id] ? { ...it, photoIds: photoIds[it.id] } : it)),
    [photoIds],
  );
  const design = designs.find(({ id }) => id === project.designId) ?? designs[0];
  const title = project.title?.trim() || route.title;
  const [isExporting, setIsExporting] = useState(false);
  const [png, setPng] = useState(null);
  const isKeyboardUp = useIsKeyboardUp();

  useEffect(() => png?.release, [png]);

  function setExport(isOn, failure, result = null) {
    change({ failure });
    setIsExporting(isOn);
    setPng(result);
  }

  const page = (content, footer, actions) => (
    <Page title={POSTER_TITLE} footer={footer} actions={actions} testID="poster-maker">
      {content}
    </Page>
  );

  if (isExporting) {
    return page(
      <PosterExport
        {...{ design, route, title }}
        onDone={(result) => setExport(false, null, result)}
        onFail={(error) => setExport(false, `The export failed. ${error.message}`)}
      />,
      <Button kind="outlined" label="Cancel" onPress={() => setExport(false, null)} />,
    );
  }

  if (png) {
    return page(
      <>
        <FittedPoster testID="finished-poster">
          {() => (
            <Image
              source={png.uri}
              accessible
              accessibilityLabel={title}
              cachePolicy="none"
              style={styles.finished}
            />
          )}
        </FittedPoster>
        <LeftOutNote count={png.leftOutCount} />
      </>,
      <ShareButtons file={{ uri: png.uri, title, extension: 'png' }} />,
      <IconButton
        icon="create-outline"
        label="Edit poster"
        color={colors.onPrimary}
        onPress={() => setPng(null)}
      />,
    );
  }

  return page(
    <>
      <PosterPreview
        {...{ design, route, title }}
        onSwap={(ids) => change({ photoIds: { ...photoIds, [design.id]: ids } })}
      />
      {isKeyboardUp ? null : (
        <Gallery
          designs={designs}
          chosen={design}
          route={route}
          onChoose={({ id }) => change({ designId: id })}
        />
      )}
      <View style={styles.field}>
        <TextField
          label="Title"
          value={project.title ?? route.title}
          placeholder={route.title}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={(typed) => change({ title: typed })}
          testID="poster-title"
        />
      </View>
    </>,
    <>
      {project.failure ? (
        <Text role="alert" style={[text.label, styles.failure]} testID="export-failure">
          {project.failure}
        </Text>
      ) : null}
      <Button
        icon={project.failure ? 'refresh' : 'image-outline'}
        label={project.failure ? 'Retry' : 'Export'}
        onPress={() => setExport(true, CUT_OFF)}
      />
    </>,
  );
}

PosterMaker.propTypes = {
  route: routeShape.isRequired,
  project: PropTypes.object.isRequired,
  change: PropTypes.func.isRequired,
};
