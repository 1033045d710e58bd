/** Runs in the page. It makes AsyncStorage.getAllKeys reject while any key is stored. */
export function failKeyListing() {
  Storage.prototype.key = () => {
    throw new Error('disk I/O error');
  };
}
