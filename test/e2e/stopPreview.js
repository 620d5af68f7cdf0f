export default function stopPreview() {
  return global.previewServer.close();
}
