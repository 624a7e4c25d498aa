const Share = {open: jest.fn(async () => ({success: true, message: 'OK'}))};

/** Makes the user close the next share sheet. The library rejects then, unless failOnCancel is false. */
export function dismissNextShareSheet() {
  Share.open.mockImplementationOnce(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true, message: 'CANCELED'};
  });
}

export default Share;
