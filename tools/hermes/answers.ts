// Prints what the logic with no React in it makes of some inputs. scripts/hermes.mjs compares Node's lines with Hermes's.
import './engine';
import './plan';
import './scene';
import './viewer';
import './editor';
import './sync';
