export const COOK_RICE_AHEAD_STEP =
  'Rinse the rice and boil it in plenty of water for 10 to 12 minutes, or longer for brown rice, until tender. Drain and keep it covered.';

export const COOK_RICE_MEANWHILE_STEP =
  'Meanwhile, rinse the rice and boil it in plenty of water for 10 to 12 minutes, or longer for brown rice, until tender. Drain it to serve alongside.';
