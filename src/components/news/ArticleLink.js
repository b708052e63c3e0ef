import { router } from 'expo-router';

import { Touchable } from '../common/Touchable';

export function ArticleLink({ article, ...props }) {
  return <Touchable role="link" onPress={() => router.push(`/article/${article.id}`)} {...props} />;
}
