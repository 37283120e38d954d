import { Fragment, type ReactNode } from 'react';
import { Illustration, type IllustrationName } from '@/components/illustrations/Illustration';
import {
  IllustrationBanner,
  type IllustrationBannerProps,
} from '@/components/illustrations/IllustrationBanner';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { IconName } from '@/components/media/Icon';
import { PageHeading } from '@/components/text/PageHeading';
import { SectionHeading } from '@/components/text/SectionHeading';

interface ArticleItem {
  title: string;
  text?: string;
  illustration?: IllustrationName;
  /** Shown when there is no `illustration`. */
  icon?: IconName;
}

export interface Article {
  title: string;
  introduction: string;
  banner: IllustrationBannerProps;
  sections: { title: string; items: ArticleItem[] }[];
}

export function ArticleContent({ article }: { article: Article }): ReactNode {
  return (
    <>
      <IllustrationBanner {...article.banner} />
      <PageHeading title={article.title} description={article.introduction} />
      {article.sections.map((section) => (
        <Fragment key={section.title}>
          <SectionHeading title={section.title} />
          <ListGroup>
            {section.items.map(({ title, text, illustration, icon }) => (
              <ListRow
                key={title}
                title={title}
                subtitle={text}
                icon={icon}
                tone={article.banner.tone}
                leading={illustration && <Illustration name={illustration} />}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
}
