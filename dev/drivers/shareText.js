/** Shows what a phone would hand to its share sheet. */
export async function shareText(message) {
  window.alert(message);
}
