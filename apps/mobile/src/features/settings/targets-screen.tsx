import { draftOfTargets, goalCurrency, targetChanges } from '@expat/core';
import { useState } from 'react';
import { useLedger } from '@/data/ledger-context';
import { useEditor } from '@/data/use-editor';
import { EditorScreen } from '../shell/editor-screen';
import { TargetFields } from './target-fields';

export function TargetsScreen() {
  const ledger = useLedger();
  const { today } = ledger;
  // As it was when the screen opened: saving sends only what differs from that.
  const [profile] = useState(ledger.profile);
  const editor = useEditor(() => draftOfTargets(profile, today));
  const save = () => editor.save(() => targetChanges(editor.draft, profile, today));
  return (
    <EditorScreen title="Monthly targets" editor={editor} onSave={save}>
      <TargetFields
        draft={editor.draft}
        errors={editor.errors}
        goalCurrency={goalCurrency(profile, today)}
        onChange={editor.update}
      />
    </EditorScreen>
  );
}
