import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { GUEST_ID, saveDrawings, useDrawingStore } from '../../stores/drawingStore';
import { useUser } from '../session/useSession';

const NO_DRAWINGS = [];
const MAX_UNDO_COUNT = 50;

/** The current user's `drawings` of `symbol`, the `selected` one, and the edits, which can be undone. */
export function useDrawings(symbol) {
  const userId = useUser()?.id ?? GUEST_ID;
  const drawings = useDrawingStore((state) => state.drawings[userId]?.[symbol] ?? NO_DRAWINGS);
  const initialState = { userId, symbol, undoStack: [], selectedId: null, isEditing: false };
  const [state, setState] = useState(initialState);
  // Undo must not restore the drawings of another user or pair.
  if (state.userId !== userId || state.symbol !== symbol) setState(initialState);
  const { undoStack, selectedId, isEditing } = state;
  const updateState = (changes) => setState((previous) => ({ ...previous, ...changes }));

  function commit(nextDrawings, nextSelectedId) {
    saveDrawings(userId, symbol, nextDrawings);
    updateState({
      undoStack: [...undoStack, drawings].slice(-MAX_UNDO_COUNT),
      selectedId: nextSelectedId,
      isEditing: true,
    });
  }

  return {
    drawings,
    selected: drawings.find(({ id }) => id === selectedId),
    isEditing,
    canUndo: undoStack.length > 0,
    select: (id) => updateState({ selectedId: id, isEditing: id !== null }),
    add(kind, points) {
      const id = randomUUID();
      commit([...drawings, { id, kind, points }], id);
    },
    update(drawing) {
      commit(
        drawings.map((other) => (other.id === drawing.id ? drawing : other)),
        drawing.id,
      );
    },
    remove(drawingId) {
      commit(
        drawings.filter(({ id }) => id !== drawingId),
        null,
      );
    },
    undo() {
      saveDrawings(userId, symbol, undoStack.at(-1));
      updateState({ undoStack: undoStack.slice(0, -1) });
    },
  };
}
