import type {DragEvent} from 'react';
import {View} from 'react-native';

import type {DropZoneProps} from '../../src/shared/device/controls';
import {toPickedFile} from './browserFiles';
import './controls.css';

export const BrowserDropZone = ({onDrop, onHoverChange, children, style}: DropZoneProps) => {
  const handleDragOver = (event: DragEvent) => {
    if (event.dataTransfer.types.includes('Files')) {
      event.preventDefault();
      onHoverChange?.(true);
    }
  };

  const handleDragLeave = ({currentTarget, relatedTarget}: DragEvent) => {
    if (!(relatedTarget instanceof Node && currentTarget.contains(relatedTarget))) {
      onHoverChange?.(false);
    }
  };

  const handleDrop = (event: DragEvent) => {
    const file = event.dataTransfer.files[0];
    onHoverChange?.(false);
    if (file) {
      event.preventDefault();
      onDrop(toPickedFile(file));
    }
  };

  return (
    <div
      className="drop-zone"
      onDragOver={handleDragOver}
      onDragLeave={handleDragLeave}
      onDrop={handleDrop}>
      <View style={style}>{children}</View>
    </div>
  );
};
