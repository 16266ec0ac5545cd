import fs from 'node:fs';
import path from 'node:path';
import type { Card, Content, QuestionGroup, Topic } from './load-content';

type PictureUrls = Map<string, string>;

const TABLE_HEADER = `<thead><tr>
  <th>Hình<br>Picture</th><th>Tiếng Anh<br>English</th><th>Miền Bắc<br>Northern</th>
  <th>Miền Nam<br>Southern</th><th>Góp ý<br>Correction</th>
</tr></thead>`;

const INTRODUCTION = `<h1>Líu Lo: phiếu góp ý / review sheet</h1>
<p>Các câu do mô hình ngôn ngữ viết. Hãy che phần chữ và nói xem hình vẽ gì, rồi đọc từng câu như lời
của một em bé ở nhà. Ghi chỗ cần sửa vào cột cuối.</p>
<p lang="en">A language model wrote these sentences. Cover the text and say what the picture shows, then
read each sentence as a young child would say it at home. Write corrections in the last column.</p>
<p>Người góp ý / Reviewer: ______________________________ Vùng miền / Dialect: ______________</p>`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatTopicTitle({ titleVi, titleEn }: Topic): string {
  return escapeHtml(`${titleVi} / ${titleEn}`);
}

function createQuestionRow({ questionEn, questionVi }: QuestionGroup): string {
  return `<tr class="question">
    <td>Câu hỏi<br>Question</td><td lang="en">${escapeHtml(questionEn)}</td>
    <td colspan="2">${escapeHtml(questionVi)}</td><td></td>
  </tr>`;
}

function createCardRow(card: Card, pictureUrls: PictureUrls): string {
  const pictureUrl = pictureUrls.get(card.imageAsset);
  if (!pictureUrl) throw new Error(`Card "${card.id}": unknown imageAsset "${card.imageAsset}"`);
  return `<tr>
    <td><img src="${pictureUrl}" alt="${escapeHtml(card.imageAsset)}"></td>
    <td lang="en">${escapeHtml(card.textEn)}<div class="card-id">${escapeHtml(card.id)}</div></td>
    <td>${escapeHtml(card.textViNorth)}</td><td>${escapeHtml(card.textViSouth)}</td><td></td>
  </tr>`;
}

function createTopicSection(topic: Topic, content: Content, pictureUrls: PictureUrls): string {
  const rows = content.cards
    .filter(({ topicId }) => topicId === topic.id)
    .sort((first, second) => first.order - second.order)
    .map((card) => {
      const group = content.questionGroups.find(({ thingCardId }) => thingCardId === card.id);
      return (group ? createQuestionRow(group) : '') + createCardRow(card, pictureUrls);
    });
  return `<section id="${escapeHtml(topic.id)}">
    <h2>${formatTopicTitle(topic)} <small>${escapeHtml(topic.id)}</small></h2>
    <table>${TABLE_HEADER}<tbody>${rows.join('')}</tbody></table>
  </section>`;
}

function createTopicLink(topic: Topic): string {
  return `<li><a href="#${escapeHtml(topic.id)}">${formatTopicTitle(topic)} <small>${escapeHtml(topic.id)}</small></a></li>`;
}

/** Returns the review sheet. `pictureUrls` maps each card's `imageAsset` to an image URL. */
export function createReviewSheetHtml(content: Content, pictureUrls: PictureUrls): string {
  const styles = fs.readFileSync(path.join(__dirname, 'styles.css'), 'utf8');
  const sections = content.topics.map((topic) => createTopicSection(topic, content, pictureUrls));
  return `<!doctype html>
<html lang="vi">
<head><meta charset="utf-8"><title>Líu Lo review sheet</title><style>${styles}</style></head>
<body>
${INTRODUCTION}
<nav><ol>${content.topics.map(createTopicLink).join('')}</ol></nav>
${sections.join('\n')}
</body>
</html>
`;
}
