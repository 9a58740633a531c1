import {isIos} from '../models';

/** The focused input, and the keyboard that covers the bottom of the window for it. */
export class Keyboard {
  input = null;
  isOpen = false;

  constructor(screen) {
    this.screen = screen;
  }

  get top() {
    const {height, keyboardHeight} = this.screen.model;
    return height - (this.isOpen ? keyboardHeight : 0);
  }

  focus(input) {
    const previous = this.input;
    if (previous !== input) {
      this.input = input;
      if (previous) {
        this.screen.emit(previous, 'topBlur');
      }
      if (input) {
        this.screen.emit(input, 'topFocus');
      }
    }
  }

  replaceText(text) {
    const {input} = this;
    input.eventCount = (input.eventCount ?? 0) + 1;
    this.screen.emit(input, 'topChange', {
      text: text.slice(0, input.props.maxLength),
      eventCount: input.eventCount,
    });
  }

  pressReturn() {
    const {props} = this.input;
    this.screen.emit(this.input, 'topSubmitEditing', {text: props.text});
    if (props.submitBehavior === 'blurAndSubmit') {
      this.focus(null);
    }
  }

  /** Opens or closes to follow the focus, and says whether it moved. */
  follow() {
    if (this.input && !this.screen.isMounted(this.input)) {
      this.input = null;
    }
    if (this.isOpen === (this.input !== null)) {
      return false;
    }
    this.isOpen = !this.isOpen;
    const {engine, model} = this.screen;
    const endCoordinates = {
      screenX: 0,
      screenY: this.top,
      width: model.width,
      height: model.height - this.top,
    };
    for (const tense of isIos ? ['Will', 'Did'] : ['Did']) {
      engine.emit(`keyboard${tense}${this.isOpen ? 'Show' : 'Hide'}`, {
        endCoordinates,
        duration: 0,
      });
    }
    return true;
  }
}
