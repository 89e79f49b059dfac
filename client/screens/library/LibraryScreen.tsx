import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useDebounce } from "use-debounce";

import { Button } from "@/components/Button";
import { ChipBar } from "@/components/ChipBar";
import { EmptyView } from "@/components/EmptyView";
import { FilterHeader } from "@/components/FilterHeader";
import { NoTemplatesView } from "@/components/library/NoTemplatesView";
import { TemplateList } from "@/components/library/TemplateList";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { LIMITS } from "@/lib/limits";
import { COMMON_SPECIALTIES } from "@/lib/specialties";

const SEARCH_DELAY_MS = 250;
const SPECIALTY_OPTIONS = [
  { value: "", label: "All" },
  ...COMMON_SPECIALTIES.map((label) => ({ value: label, label })),
];

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState("");
  const [specialty, setSpecialty] = useState("");
  const [searchQuery] = useDebounce(
    searchText.trim().slice(0, LIMITS.shortTextLength),
    SEARCH_DELAY_MS,
  );
  const isFiltered = searchQuery !== "" || specialty !== "";

  function clearFilters(): void {
    setSearchText("");
    setSpecialty("");
  }

  return (
    <Screen>
      <TabHeader
        title="Library"
        trailing={
          <Button
            variant="link"
            label="My templates"
            onPress={() => navigation.navigate("MyTemplates")}
          />
        }
      />
      <FilterHeader
        label="Search templates"
        placeholder="Search templates"
        value={searchText}
        onChangeText={setSearchText}
      >
        <ChipBar
          label="Specialty filter"
          options={SPECIALTY_OPTIONS}
          value={specialty}
          onChange={setSpecialty}
        />
      </FilterHeader>
      <TemplateList
        query={{ q: searchQuery, specialty }}
        heading="Most downloaded"
        emptyView={
          isFiltered ? (
            <NoMatchesView onClear={clearFilters} />
          ) : (
            <NoTemplatesView title="No templates yet" />
          )
        }
      />
    </Screen>
  );
}

function NoMatchesView({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyView
      isAnnounced
      icon="search-x"
      title="No matching templates"
      message="Try another specialty, or the start of a procedure, like “lap chole”."
    >
      <Button
        variant="secondary"
        label="Show all templates"
        onPress={onClear}
      />
    </EmptyView>
  );
}
