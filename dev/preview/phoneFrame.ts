const MAX_PHONE_WIDTH = 520;

export function needsPhoneFrame(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads this page again in a frame, so that the app measures a window of phone size. */
export function showPhoneFrame(): void {
  const frame = document.createElement("iframe");
  frame.title = "Meantime";
  frame.src = location.href;
  frame.allow = "clipboard-write";
  frame.style.cssText =
    "width: 390px; height: min(844px, 96vh); border: 0; border-radius: 32px; box-shadow: 0 12px 48px #0004";
  document.body.style.cssText = "display: grid; place-items: center; background: #d6d3d1";
  document.body.replaceChildren(frame);
}
