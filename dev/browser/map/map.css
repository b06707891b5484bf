.map-layer {
  position: absolute;
  z-index: 0;
  width: 100%;
  height: 100%;
}

.map-layer.leaflet-container {
  background: none;
}

.map-pin {
  display: block;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}

.map-aircraft {
  will-change: transform;
}
