import { PrivateIcon, WorkIcon } from "../assets/icons";

export const TONE_LINES = {
  private: { label: "Private", Icon: PrivateIcon },
  work: { label: "Work", Icon: WorkIcon },
};

const INSTEAD = "Calls use the system ringtone.";

export const TONE_PROBLEMS = {
  notificationsOff: {
    text: `This tone cannot play while the app's notifications are off. ${INSTEAD}`,
    inSettings: true,
  },
  channelMuted: {
    text: `This tone cannot play while its notification category is silent. ${INSTEAD}`,
    inSettings: true,
  },
  cannotOpen: { text: `This tone cannot be played. Choose another. ${INSTEAD}` },
  noChannel: { text: `This tone could not be set up. Choose it again. ${INSTEAD}` },
  noPreview: { text: "This tone cannot be played here. Make a test call to hear it." },
};
