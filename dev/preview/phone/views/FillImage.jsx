const FILL_STYLE = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'};

/** An image that is cropped to fill its parent. */
export function FillImage(props) {
  return <img alt="" draggable={false} style={FILL_STYLE} {...props} />;
}
