import PropTypes from 'prop-types';
import { useState } from 'react';
import { stopNameSchema, titleSchema } from '#core/route';
import { editorShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { NameChoices } from './NameChoices';

function NameSheet({ heading, label, initial, schema, onSave, onClose, children }) {
  const [typed, setTyped] = useState(initial);
  const [error, setError] = useState();
  const [isLeaving, setIsLeaving] = useState(false);

  function save() {
    const result = schema.safeParse(typed);
    if (result.success) onSave(result.data);
    else setError(result.error.issues[0].message);
  }

  return (
    <>
      <Sheet title={heading} onClose={typed === initial ? onClose : () => setIsLeaving(true)}>
        <TextField
          label={label}
          defaultValue={initial}
          error={error}
          onChangeText={setTyped}
          onSubmitEditing={save}
          returnKeyType="done"
          autoFocus
          selectTextOnFocus
          testID="name-field"
        />
        {children}
        <Button label="Save" onPress={save} />
      </Sheet>
      {isLeaving ? (
        <ConfirmSheet
          title="Discard what you typed?"
          message={`It stays “${initial}”.`}
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={() => setIsLeaving(false)}
        />
      ) : null}
    </>
  );
}

NameSheet.propTypes = {
  heading: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  initial: PropTypes.string.isRequired,
  schema: PropTypes.object.isRequired,
  onSave: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
};

export function TitleSheet({ editor }) {
  return (
    <NameSheet
      heading="Rename trip"
      label="Title"
      initial={editor.route.title}
      schema={titleSchema}
      onSave={(title) => editor.editAndClose({ type: 'setTitle', title })}
      onClose={editor.close}
    />
  );
}

TitleSheet.propTypes = { editor: editorShape.isRequired };

export function RenameSheet({ editor, stopId }) {
  const stop = editor.stopById(stopId);
  const rename = (name) => editor.editAndClose({ type: 'renameStop', stop: stop.ref, name });
  return (
    <NameSheet
      heading="Rename stop"
      label="Name"
      initial={stop.name}
      schema={stopNameSchema}
      onSave={rename}
      onClose={editor.close}
    >
      <NameChoices route={editor.route} stop={stop} onChoose={rename} />
    </NameSheet>
  );
}

RenameSheet.propTypes = { editor: editorShape.isRequired, stopId: PropTypes.string.isRequired };
