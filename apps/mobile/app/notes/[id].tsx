export { NotesEditorScreen as default } from '../../src/features/notes/NotesEditorScreen';
