INSERT INTO change_clock (value) VALUES (1);
--> statement-breakpoint
INSERT INTO programs (code, name_en, name_hi, active, updated_at, stamp) VALUES
  ('literacy_numeracy', 'Literacy and numeracy', 'पढ़ना-लिखना और गणित', true, 'epoch', 1),
  ('skills', 'Skills program', 'स्किल प्रोग्राम', true, 'epoch', 1);
--> statement-breakpoint
-- The ASER ladder.
INSERT INTO levels (program_id, subject, "order", label_en, label_hi, archived, updated_at, stamp)
SELECT programs.id, ladder.*, false, 'epoch', 1
FROM programs, (VALUES
  ('literacy', 1, 'Beginner', 'प्रारंभिक'),
  ('literacy', 2, 'Letter', 'अक्षर'),
  ('literacy', 3, 'Word', 'शब्द'),
  ('literacy', 4, 'Paragraph', 'अनुच्छेद'),
  ('literacy', 5, 'Story', 'कहानी'),
  ('numeracy', 1, 'Beginner', 'प्रारंभिक'),
  ('numeracy', 2, 'Numbers 1–9', 'अंक पहचान (1–9)'),
  ('numeracy', 3, 'Numbers 10–99', 'संख्या पहचान (10–99)'),
  ('numeracy', 4, 'Subtraction', 'घटाव'),
  ('numeracy', 5, 'Division', 'भाग')
) AS ladder
WHERE programs.code = 'literacy_numeracy';
--> statement-breakpoint
INSERT INTO activities (label_en, label_hi, archived, updated_at, stamp)
SELECT activity.*, false, 'epoch', 1
FROM (VALUES
  ('Reading aloud', 'ज़ोर से पढ़ना'),
  ('Storytelling', 'कहानी सुनाना'),
  ('Writing', 'लिखना'),
  ('Number games', 'गिनती के खेल'),
  ('Word problems', 'इबारती सवाल'),
  ('Group work', 'ग्रुप में काम'),
  ('Hands-on practice', 'खुद करके सीखना'),
  ('Revision', 'दोहराना')
) AS activity;
