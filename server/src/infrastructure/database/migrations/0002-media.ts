export const mediaMigration = `
create table images (
  path text primary key,
  -- Null marks a released image, whose files and row a job removes.
  uploader_id uuid references users on delete set null,
  width integer not null,
  height integer not null,
  thumbhash text not null,
  created_at timestamptz not null default now()
);
create index images_by_uploader on images (uploader_id);
`;
