import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { BrandMark } from "@/components/BrandMark";
import { CardBrowser } from "@/components/cards/CardBrowser";
import { FirstSyncBanner } from "@/components/cards/FirstSyncBanner";
import { NoCardsView } from "@/components/cards/NoCardsView";
import { IconButton } from "@/components/IconButton";
import { UpNextCard } from "@/components/schedule/UpNextCard";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SyncRefreshControl } from "@/components/SyncRefreshControl";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { useSeenCards } from "@/hooks/useSeenCards";
import { listActiveCards } from "@/lib/cards/cardList";
import { showMenu } from "@/stores/overlayStore";

export function CardListScreen(): ReactElement {
  const navigation = useNavigation();
  useSeenCards();
  const cards = listActiveCards(useScreenRecords((state) => state.cards));

  function openMenu(): void {
    showMenu({
      title: "Manage cards",
      actions: [
        {
          label: "Import and export",
          icon: "file-up",
          onPress: () => navigation.navigate("ImportExport"),
        },
        {
          label: "Recently deleted",
          icon: "trash",
          onPress: () => navigation.navigate("RecentlyDeleted"),
        },
      ],
    });
  }

  return (
    <Screen>
      <TabHeader
        title="Cards"
        leading={<BrandMark size={36} />}
        trailing={
          <IconButton icon="ellipsis" label="Manage cards" onPress={openMenu} />
        }
      />
      {cards.length === 0 ? (
        <ScreenScrollView refreshControl={<SyncRefreshControl />}>
          <UpNextCard />
          <NoCardsView />
        </ScreenScrollView>
      ) : (
        <CardBrowser
          cards={cards}
          header={
            <>
              <FirstSyncBanner />
              <UpNextCard />
            </>
          }
          onCreateCard={() => navigation.navigate("CardEditor")}
        />
      )}
    </Screen>
  );
}
