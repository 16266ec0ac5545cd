export type PartId = 'know' | 'want' | 'feel' | 'see';

export interface Titled {
  titleVi: string;
  titleEn: string;
}

export interface Part extends Titled {
  id: PartId;
  imageAsset: string;
  order: number;
}

export interface Subcategory extends Titled {
  id: string;
  partId: PartId;
  imageAsset: string;
  order: number;
}

export interface Topic extends Titled {
  id: string;
  partId: PartId;
  subcategoryId: string | null;
  imageAsset: string;
  order: number;
}

export interface QuestionGroup {
  id: string;
  questionVi: string;
  questionEn: string;
  thingCardId: string;
  purposeCardId: string;
}

export interface Card {
  id: string;
  partId: PartId;
  subcategoryId: string | null;
  topicId: string;
  groupId: string | null;
  role: 'thing' | 'purpose' | 'single';
  textEn: string;
  textViNorth: string;
  textViSouth: string;
  imageAsset: string;
  /** Position within the topic. */
  order: number;
}
