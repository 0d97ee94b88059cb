/** What the screen says of the thing that makes the picture: in all, with items, and with a prompt. */
export interface Redesigner {
  readonly ability: string;
  readonly items: string;
  readonly prompt: string;
  readonly example: string;
}

export const REDESIGNERS: Record<'generator' | 'preview', Redesigner> = {
  generator: {
    ability:
      'This server uses an image generator. It repaints the area you mark, or the whole photo, from your items or words.',
    items: 'The image generator paints them into the marked area, or anywhere if none is marked.',
    prompt: 'The image generator repaints the marked area, or the whole photo if none is marked.',
    example: 'A bright Scandinavian living room with oak floors',
  },
  preview: {
    ability:
      'This server uses the built-in preview. It draws catalogue items into your photo, or repaints an area in a colour. It cannot restyle a room.',
    items: 'The built-in preview draws them to fill the marked area. They are not to scale.',
    prompt: 'The built-in preview can only repaint. Mark an area and name a colour.',
    example: 'Paint it sage green',
  },
};
